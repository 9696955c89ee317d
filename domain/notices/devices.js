import { noticeKinds } from './entries.js';
import { TEXT } from './values.js';

export const DEVICE_NOTICES = noticeKinds(
  { topic: 'security', values: { device: TEXT }, opens: () => ['Devices'] },
  {
    new_device: {
      title: 'New device signed in',
      body: 'A new device signed in to your account: {device}. If it was not you, sign it out now.',
      // Whoever signs in chooses the device's name, so no text carries it.
      sms: 'A new device signed in to your account. Not you? Sign it out now.',
      variants: {
        unnamed: {
          body: 'A new device signed in to your account. If it was not you, sign it out now.',
        },
      },
    },
  },
);
