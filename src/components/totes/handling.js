// Badges for stock that can't wait in the tote.
export const REFRIGERATED = {
  tone: 'info',
  icon: 'snowflake',
  label: 'Refrigerated',
};

export const CONTROLLED = {
  tone: 'accent',
  icon: 'lock-outline',
  label: 'Controlled',
};

export const handlingOf = ({ refrigerated, deaSchedule }) =>
  [
    refrigerated && REFRIGERATED,
    deaSchedule && { ...CONTROLLED, label: `Controlled ${deaSchedule}` },
  ].filter(Boolean);
