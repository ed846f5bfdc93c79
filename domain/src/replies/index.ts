// What the API answers. The app imports only the types, so these schemas stay out of its bundle.
export * from './accounts';
export * from './activity';
export { noContentReply, pageOf, refusalReply, type Page } from './common';
export * from './concerns';
export * from './masters';
export * from './placement';
export * from './shipments';
