import * as Sentry from '@sentry/react-native';

/**
 * @param {string | null} dsn Without one, nothing is sent.
 * @returns {import('../types').CrashReporter}
 */
export function createCrashReporter(dsn) {
  if (dsn) {
    Sentry.init({
      dsn,
      beforeSend: sanitizeEvent,
      // Native crashes bypass `beforeSend`. The native SDKs receive the options below.
      attachScreenshot: false,
      attachViewHierarchy: false,
      enableAutoSessionTracking: false,
      maxBreadcrumbs: 0,
      sendDefaultPii: false,
    });
  }

  return {
    setUserId(userId) {
      Sentry.setUser(userId ? { id: userId } : null);
    },
    reportError(error) {
      Sentry.captureException(error);
    },
  };
}

/** Copy only the fields that cannot contain a member's text, which an error message can quote. */
function sanitizeEvent(event) {
  return {
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    environment: event.environment,
    release: event.release,
    dist: event.dist,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    user: { id: event.user?.id },
    contexts: { os: event.contexts?.os, device: { model: event.contexts?.device?.model } },
    exception: { values: event.exception?.values.map(sanitizeException) },
  };
}

function sanitizeException({ type, mechanism, stacktrace }) {
  return { type, mechanism, stacktrace };
}
