export { ApiError } from './api-error';
export { readBody } from './read-body';
export { route, type RouteHandler } from './route';
