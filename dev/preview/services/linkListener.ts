import { FakeLinkListener } from '@tabard/mobile/test/fakes/FakeLinkListener';

export const linkListener = new FakeLinkListener();
