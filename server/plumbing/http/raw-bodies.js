/** In this scope, a body of any type is left unread, as `request.rawBody`. */
export function keepRawBodies(scope) {
  scope.decorateRequest('rawBody', null);
  scope.removeAllContentTypeParsers();
  scope.addContentTypeParser('*', { parseAs: 'buffer' }, (request, bytes, done) => {
    request.rawBody = bytes;
    done(null);
  });
}
