/** The simulated phone's own screen lock. */
export const DEVICE_PIN = '2580';

/** PINs for Sidelong's Privacy Lock, for tests. */
export const TEST_PIN = '4821';
export const OTHER_PIN = '730594';
export const WRONG_PIN = '9075';
