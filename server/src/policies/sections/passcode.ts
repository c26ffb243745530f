import type { PolicySection } from './PolicySection';

export const PASSCODE_SECTION: PolicySection<{ minLength: number }> = {
  getSettings: policy =>
    policy.passcode_required ? { minLength: policy.min_passcode_len } : null,
  render: ({ minLength }, { policyName }) => ({
    subject: policyName,
    prompts: [],
    ios: {
      PayloadType: 'com.apple.mobiledevice.passwordpolicy',
      forcePIN: true,
      minLength,
    },
    android: { type: 'passcode', min_passcode_len: minLength },
    isSupportedOnAndroid: true,
  }),
};
