/* A separate build entry, which the server's set-password page links as /console/fonts.css. */
@import "@homeround/theme/fonts.css";
