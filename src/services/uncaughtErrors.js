import pTimeout from 'p-timeout';

const WAIT_FOR_REPORT_MS = 2000;

/** An error that nothing catches ends a release build, so its report gets a moment to leave first. */
export const reportUncaughtErrors = reportError => {
  const handle = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler(async (error, isFatal) => {
    await pTimeout(reportError(error), {
      milliseconds: WAIT_FOR_REPORT_MS,
      message: false,
    });
    handle(error, isFatal);
  });

  // React Native watches for unhandled rejections only in a debug build.
  global.HermesInternal.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_id, error) => reportError(error),
    onHandled: () => {},
  });
};
