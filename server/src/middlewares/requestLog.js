import pinoHttp from "pino-http";

function describeRequest(request, response, { responseTime }) {
  return {
    method: request.method,
    route: request.route?.path,
    status: response.statusCode,
    responseTime,
  };
}

/** Logs the route pattern only: a URL or IP address would show who reads which room. */
export function createRequestLogger(logger) {
  return pinoHttp({
    logger,
    quietReqLogger: true,
    quietResLogger: true,
    customSuccessObject: describeRequest,
    customErrorObject: (request, response, error, fields) =>
      describeRequest(request, response, fields),
  });
}
