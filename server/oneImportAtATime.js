// Imports take turns, since each plans its writes from what it finds. The lock goes with its
// connection, so an import that is killed leaves none.

const LONGEST_WAIT_MINUTES = 10;

/** Answers what `work` does. */
export const oneImportAtATime = async (db, report, work) => {
  const connection = await db.client.acquireConnection();
  const lockWithin = async minutes => {
    const [[{ isOurs }]] = await db
      .raw(
        "SELECT GET_LOCK(CONCAT('import ', CRC32(DATABASE())), ?) AS isOurs",
        [minutes * 60],
      )
      .connection(connection);
    return isOurs;
  };

  try {
    if (!(await lockWithin(0))) {
      report('Another import is running. Waiting for it…');
      if (!(await lockWithin(LONGEST_WAIT_MINUTES))) {
        throw new Error(
          `It is still running after ${LONGEST_WAIT_MINUTES} minutes. Nothing was imported.`,
        );
      }
    }
    return await work();
  } finally {
    connection.destroy();
    await db.client.releaseConnection(connection);
  }
};
