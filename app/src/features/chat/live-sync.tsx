import { useEffect } from "react";
import { Platform } from "react-native";
import { useSync } from "@/data/use-sync";
import { watchForeground, watchNetwork } from "@/device/presence";

/** Keeps the socket open while there is a network and, on a phone, while the app is in front. */
export function LiveSync(): null {
  const sync = useSync();
  useEffect(() => {
    let online = true;
    let awake = true;
    const follow = (): unknown => (online && awake ? sync.resume() : sync.pause());
    const stops = [
      watchNetwork((connected) => {
        online = connected;
        follow();
      }),
      watchForeground((inFront) => {
        // A hidden tab goes on running; a phone that closes its socket is sent a push instead.
        awake = inFront || Platform.OS === "web";
        sync.replica.save();
        follow();
      }),
    ];
    follow();
    return () => {
      for (const stop of stops) stop();
      sync.pause();
    };
  }, [sync]);
  return null;
}
