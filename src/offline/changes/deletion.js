/** Answers null once the thing is gone. That a colleague got there first is no failure. */
export const untilGone = async request => {
  try {
    await request;
  } catch (error) {
    if (error.status !== 404) {
      throw error;
    }
  }
  return null;
};
