"""In-app and push notifications, push tokens and notification preferences."""
