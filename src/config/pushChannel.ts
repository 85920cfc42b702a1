/** The Android channel that a push lands in when it names none. */
export const PUSH_CHANNEL = 'crew';
