import { requireNativeModule } from "expo";

/** From modules/background-time: a wake lock on Android, and a background task on iOS. Either call may be repeated. */
export const backgroundTime = requireNativeModule<{ hold(): Promise<void>; release(): Promise<void> }>("BackgroundTime");
