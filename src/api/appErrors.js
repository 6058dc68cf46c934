export const sendErrorReport = (http, report) =>
  http.post('/app-errors', report);
