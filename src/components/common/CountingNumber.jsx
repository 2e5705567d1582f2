import { useEffect, useRef, useState } from "react";
import { useReducedMotion } from "react-native-reanimated";
import { durations } from "../../theme/theme.js";
import { formatNumber } from "../../utils/formatting.js";
import AppText from "./AppText.jsx";

const STEP_COUNT = 20;

/** An integer that counts from `from` to `value`, then to each new `value`. Other props go to `AppText`. */
export default function CountingNumber({ value, from = value, format = formatNumber, ...textProps }) {
    const isMotionReduced = useReducedMotion();
    const [displayedValue, setDisplayedValue] = useState(from);
    const displayedValueRef = useRef(from);

    useEffect(() => {
        const startValue = displayedValueRef.current;
        if (isMotionReduced || startValue === value) {
            return undefined;
        }
        let stepIndex = 0;
        const interval = setInterval(() => {
            stepIndex += 1;
            const easedFraction = 1 - (1 - stepIndex / STEP_COUNT) ** 2;
            displayedValueRef.current = Math.round(startValue + (value - startValue) * easedFraction);
            setDisplayedValue(displayedValueRef.current);
            if (stepIndex === STEP_COUNT) {
                clearInterval(interval);
            }
        }, durations.long / STEP_COUNT);
        return () => clearInterval(interval);
    }, [value, isMotionReduced]);

    return <AppText {...textProps}>{format(isMotionReduced ? value : displayedValue)}</AppText>;
}
