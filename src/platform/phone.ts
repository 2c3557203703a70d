import { PermissionsAndroid, Platform } from 'react-native';
import type { PhoneEvent, PhoneStatus } from '../engine/events';
import type { Phone } from '../engine/ports';
import { contained, report } from './report';
import NativePhone from './specs/NativePhone';

const ANDROID_13 = 33;

const status = () => NativePhone.status() as PhoneStatus;

export const phone: Phone = {
    status,
    onEvents(handle) {
        async function drain() {
            const { id, events } = NativePhone.drain();
            if (events.length > 0) {
                await contained(() => handle(events as PhoneEvent[]));
                NativePhone.settle(id);
            }
        }
        NativePhone.onRing(drain);
        drain();
    },
    async requestPost() {
        if (Number(Platform.Version) >= ANDROID_13) {
            const answer = await PermissionsAndroid.request('android.permission.POST_NOTIFICATIONS');
            if (answer === 'denied') {
                return 'denied';
            }
        }
        // React Native cannot tell a first prompt that was dismissed from a second refusal, so both end as blocked,
        // and the next request asks Android again. Even with the permission, the channel can be off in Settings.
        return status().canPost ? 'granted' : 'blocked';
    },
    openPage: page => NativePhone.openPage(page),
    openNotificationSettings: packageName => NativePhone.openNotificationSettings(packageName),
    openApp: () => NativePhone.openApp(),
    closeShade: () => NativePhone.closeShade(),
    crashTimes: () => NativePhone.crashTimes(),
    setAppDark: dark => NativePhone.setAppDark(dark),
    setAppPrivate: on => NativePhone.setAppPrivate(on),
    revealApp: () => NativePhone.revealApp(),
    toast: text => NativePhone.toast(text),
    haptic: () => NativePhone.haptic(),
    report,
};
