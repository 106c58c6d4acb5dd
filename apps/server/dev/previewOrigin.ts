// Matches the origin of the browser preview, on any loopback port.
export const PREVIEW_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;
