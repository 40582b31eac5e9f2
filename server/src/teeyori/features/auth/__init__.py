"""Sign-up, sign-in, tokens, and the authentication of requests and sockets."""
