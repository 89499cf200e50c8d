import { createContext, useContext } from "react";

export interface Motion {
  /** The user's setting, or the system's if the user follows it. */
  isReduced: boolean;
  /** False under Reduce Motion and while the app is not active. */
  canLoop: boolean;
}

export const MotionContext = createContext<Motion>({ isReduced: false, canLoop: true });

export function useMotion(): Motion {
  return useContext(MotionContext);
}
