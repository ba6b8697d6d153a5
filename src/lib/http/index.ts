export { ApiError, SERVER_FAILED } from './api-error';
export { readBody } from './read-body';
export { refusal, route, type JsonParts, type RouteHandler } from './route';
export { withUpload } from './uploads';
