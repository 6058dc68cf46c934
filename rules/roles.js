export const ROLES = ['buyer', 'receiver', 'shelf_manager'];

// Each role has a job of its own name.
const JOBS = {
  buyer: { roles: ['buyer'], words: 'change orders' },
  receiver: { roles: ['receiver'], words: 'receive totes' },
  shelf_manager: {
    roles: ['shelf_manager'],
    words: 'change or print label batches',
  },
  returner: { roles: ['buyer', 'receiver'], words: 'return products' },
};

export const roleName = role => role.replace('_', ' ');

/** Why a user who holds these roles may not do the job, or null if they may. */
export const missingRole = (held, job) => {
  const { roles, words } = JOBS[job];
  return roles.some(role => held.includes(role))
    ? null
    : `Only a ${roles.map(roleName).join(' or a ')} can ${words}. Ask the wholesaler to give your account that role.`;
};
