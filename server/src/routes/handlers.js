import { parseInput } from "../schemas/parseInput.js";

function callController(controller, schema, request, response) {
  const fields = request.method === "GET" ? request.query : request.body;
  const input = schema && parseInput(schema, { ...fields, ...request.params });
  return controller(request.app.locals.context, response.locals.viewer, input);
}

/**
 * Validates the request with `schema` and responds with the result of
 * `controller(context, viewer, input)`, or with 204 when there is none.
 */
export function respondWith(controller, schema, status = 200) {
  return async (request, response) => {
    const result = await callController(controller, schema, request, response);
    if (result === undefined) response.status(204).end();
    else response.status(status).json(result);
  };
}

/** Like respondWith, for a controller that returns an absolute file path. */
export function respondWithFile(controller, schema) {
  return async (request, response) => {
    const filePath = await callController(
      controller,
      schema,
      request,
      response
    );
    // MEDIA_DIRECTORY may lie under a dot directory.
    response.sendFile(filePath, {
      dotfiles: "allow",
      acceptRanges: false,
      lastModified: false,
    });
  };
}
