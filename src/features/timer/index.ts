export { StartTimerButton } from "./StartTimerButton";
export { TimerBar } from "./TimerBar";
