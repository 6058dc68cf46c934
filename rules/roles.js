const JOBS = {
  buyer: 'change orders',
  receiver: 'receive totes',
  shelf_manager: 'change or print label batches',
};

export const ROLES = Object.keys(JOBS);

export const roleName = role => role.replace('_', ' ');

/** Why a user with `roles` may not do the job of `role`, or null if they may. */
export const missingRole = (roles, role) =>
  roles.includes(role)
    ? null
    : `Only a ${roleName(role)} can ${JOBS[role]}. Ask the wholesaler to give your account that role.`;
