/**
 * The contract between the app and the device. An entry point passes one `Platform` to `<App>`.
 *
 * @typedef {object} Platform
 * @property {Config} config
 * @property {TokenStorage} tokenStorage
 * @property {ImagePicker} imagePicker
 * @property {() => Promise<void>} openSystemSettings Opens this app's page in the system settings.
 * @property {import('react').ComponentType<DateTimePickerProps>} DateTimePicker
 * @property {import('react').ComponentType<CachedImageProps>} CachedImage
 * @property {ImageCache} imageCache
 * @property {LocalNotifications} localNotifications
 * @property {CrashReporter} crashReporter
 * @property {NetworkStatus} networkStatus
 * @property {() => string[]} getDeviceLanguages ISO 639 codes, most preferred first.
 * @property {Haptics} haptics
 * @property {Sharing} sharing
 * @property {Billing} billing
 * @property {Push} push
 */

/** @typedef {() => void} Unsubscribe */

/**
 * @typedef {object} Config
 * @property {string} apiUrl Origin of the API, without a trailing slash.
 * @property {string} supportEmail
 * @property {string} version
 */

/** @typedef {{accessToken: string, refreshToken: string}} Tokens */

/**
 * Every method rejects when the keychain is inaccessible.
 *
 * @typedef {object} TokenStorage
 * @property {() => Promise<Tokens | null>} loadTokens
 * @property {(tokens: Tokens) => Promise<void>} saveTokens
 * @property {() => Promise<void>} clearTokens
 */

/**
 * @typedef {object} PickedImage
 * @property {string} uri Local URI for a preview in React Native's `Image`.
 * @property {unknown} file Opaque value for `formData.append('file', image.file)`.
 */

/**
 * @typedef {object} ImagePickerResult
 * @property {'picked' | 'canceled' | 'permission_denied' | 'camera_unavailable'} status
 * @property {PickedImage[]} images Downsized for upload. Empty unless `status` is `picked`.
 */

/**
 * Both pickers reject on any other failure, such as an unreadable file. Do not call them while a
 * native modal is closing: iOS would dismiss the picker with it.
 *
 * @typedef {object} ImagePicker
 * @property {(options: {cameraType: 'front' | 'back'}) => Promise<ImagePickerResult>} takePhoto
 * @property {(options: {selectionLimit: number}) => Promise<ImagePickerResult>} pickFromLibrary
 * @property {(image: PickedImage) => Promise<void>} deleteImage Deletes the app's temporary copy.
 */

/**
 * Mount the picker under its field while the field is open; it also works inside a sheet. It is
 * either an inline control, which reports its initial value and each change until it is unmounted,
 * or a system dialog, which reports the confirmed value and then calls `onClose`.
 *
 * @typedef {object} DateTimePickerProps
 * @property {'date' | 'time'} mode
 * @property {string} value `YYYY-MM-DD` or `HH:mm`. Pass a default while the field is empty.
 * @property {(value: string) => void} onChange
 * @property {() => void} onClose The dialog was confirmed or dismissed: unmount the picker.
 * @property {string} [minimumDate] `YYYY-MM-DD`
 * @property {string} [maximumDate] `YYYY-MM-DD`
 * @property {'en' | 'ja'} language
 * @property {string} accessibilityLabel
 */

/**
 * A remote image that covers its frame, with a disk cache. Further `View` props pass through.
 *
 * @typedef {object} CachedImageProps
 * @property {string} uri
 * @property {import('react-native').StyleProp<import('react-native').ImageStyle>} style
 * @property {() => void} onError Called when the download fails.
 */

/**
 * @typedef {object} ImageCache
 * @property {(uris: string[]) => void} preloadImages
 * @property {() => Promise<void>} clearImages Empties the memory and disk caches.
 */

/** @typedef {Record<string, string>} NotificationData For example `{type, matchId}`. */

/** @typedef {{title: string, body: string, data: NotificationData}} NotificationMessage */

/**
 * @typedef {object} LocalNotifications
 * @property {(message: NotificationMessage) => Promise<void>} displayNotification
 * @property {(listener: (data: NotificationData) => void) => Unsubscribe} onPress A press that
 *   occurred without a listener, such as the one that launched the app, goes to the next listener.
 * @property {() => Promise<void>} clearNotifications
 */

/**
 * @typedef {object} CrashReporter
 * @property {(userId: string | null) => void} setUserId
 * @property {(error: unknown) => void} reportError
 */

/**
 * Whether the device has a network connection, which does not imply that the API is reachable.
 *
 * @typedef {object} NetworkStatus
 * @property {(listener: (hasNetwork: boolean) => void) => Unsubscribe} onChange Also reports the
 *   current status, as soon as it is known.
 * @property {() => Promise<void>} refreshStatus Reports the status again. iOS delivers no change to
 *   an app in the background.
 */

/**
 * @typedef {object} Haptics
 * @property {(type: 'selection' | 'impact' | 'success') => void} triggerFeedback
 */

/**
 * Both methods open the system share sheet, and also resolve when the member dismisses it.
 *
 * @typedef {object} Sharing
 * @property {(text: string) => Promise<void>} shareText
 * @property {(file: {fileName: string, data: unknown}) => Promise<void>} shareJsonFile `fileName`
 *   includes the extension; the adapter serializes `data`.
 */

/** @typedef {'month1' | 'month6' | 'month12'} Plan */

/**
 * @typedef {object} PlanOffer
 * @property {Plan} plan
 * @property {number} price Total for the period, in major units of `currency`.
 * @property {string} currency ISO 4217 code.
 */

/**
 * @typedef {object} BillingEvent
 * @property {'payment_succeeded' | 'canceled' | 'period_ended' | 'renewal_failed'} type
 */

/**
 * The asynchronous methods reject when the store is unavailable. An event only triggers a refetch:
 * the server alone changes the subscription state.
 *
 * @typedef {object} Billing
 * @property {() => Promise<PlanOffer[]>} getPlans
 * @property {(plan: Plan) => Promise<'purchased' | 'canceled'>} purchase
 * @property {() => Promise<void>} restore
 * @property {(listener: (event: BillingEvent) => void) => Unsubscribe} onEvent
 */

/**
 * @typedef {object} Push
 * @property {boolean} isAvailable False without a push service: do not ask for permission then.
 * @property {() => Promise<boolean>} requestPermission Resolves to whether it is granted.
 * @property {() => Promise<string | null>} getToken Null without permission.
 * @property {(listener: (message: NotificationMessage) => void) => Unsubscribe} onMessage Reports
 *   the messages that the system has not displayed. The app presents them.
 */

export {};
