import { foreignReply, unreachable, ApiError } from './errors';
/** Saves what is at `path` as `file`, through the device's `files` service. Nothing but that `type` replaces the file. */
export const downloadFile = (
  http,
  { apiUrl, files, timings },
  { path, type, file },
) =>
  http.authorize(async headers => {
    const request = { url: apiUrl + path, headers, timeout: timings.requestMs };
    const { status, contentType, saveAs } = await files
      .fetch(request)
      .catch(() => {
        throw unreachable();
      });
    if (status === 200 && contentType?.startsWith(type)) {
      return saveAs(file);
    }
    throw contentType?.startsWith('application/json')
      ? new ApiError({
          status,
          code: 'no_file',
          message: 'The file could not be fetched. Try again.',
        })
      : foreignReply(status);
  });
