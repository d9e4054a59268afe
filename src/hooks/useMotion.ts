import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { useApp } from '../store/AppProvider';
import { useReducedMotion } from '../store/deviceStore';

interface Options {
  from?: number;
  duration?: number;
}

/** A value for opacity or a transform that eases to `target`, or jumps there under reduced motion. */
export function useMotion(
  target: number,
  { from = target, duration = 450 }: Options = {},
): Animated.Value {
  const { hasNativeDriver } = useApp().services;
  const isStill = useReducedMotion();
  const [value] = useState(() => new Animated.Value(isStill ? target : from));

  useEffect(() => {
    const animation = Animated.timing(value, {
      toValue: target,
      duration: isStill ? 0 : duration,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: hasNativeDriver,
    });
    animation.start();
    return () => animation.stop();
  }, [value, target, duration, isStill, hasNativeDriver]);

  return value;
}
