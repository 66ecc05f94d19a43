import { useRef, type DOMAttributes, type MouseEvent } from 'react';
import type { Pixel, Viewport } from './useViewport';

const TAP_SLOP = 6;
const KEY_MOVES: Record<string, [x: number, y: number, levels: number]> = {
  ArrowLeft: [40, 0, 0],
  ArrowRight: [-40, 0, 0],
  ArrowUp: [0, 40, 0],
  ArrowDown: [0, -40, 0],
  '+': [0, 0, 1],
  '-': [0, 0, -1],
};

function pixelOf({ currentTarget, clientX, clientY }: MouseEvent): Pixel {
  const { left, top } = currentTarget.getBoundingClientRect();
  return [clientX - left, clientY - top];
}

function gap(a: Pixel, b: Pixel): number {
  return Math.max(1, Math.hypot(a[0] - b[0], a[1] - b[1]));
}

/** Drag, pinch, wheel and keyboard. Enter taps the middle. */
export function useMapGestures(
  { move, size }: Viewport,
  onTap: (pixel: Pixel) => void,
): DOMAttributes<Element> {
  const fingers = useRef(new Map<number, Pixel>());
  const travelled = useRef(0);
  return {
    onPointerDown(event) {
      event.currentTarget.setPointerCapture(event.pointerId);
      if (fingers.current.size === 0) travelled.current = 0;
      fingers.current.set(event.pointerId, pixelOf(event));
    },
    onPointerMove(event) {
      const from = fingers.current.get(event.pointerId);
      if (!from) return;
      const to = pixelOf(event);
      const other = [...fingers.current.values()].find((finger) => finger !== from);
      fingers.current.set(event.pointerId, to);
      travelled.current += gap(from, to);
      if (other) move(other, other, Math.log2(gap(other, to) / gap(other, from)));
      else move(from, to);
    },
    onPointerUp(event) {
      if (fingers.current.delete(event.pointerId) && travelled.current < TAP_SLOP)
        onTap(pixelOf(event));
    },
    onPointerCancel: (event) => fingers.current.delete(event.pointerId),
    onWheel: (event) => move(pixelOf(event), pixelOf(event), -event.deltaY / 300),
    onKeyDown(event) {
      const middle: Pixel = [size[0] / 2, size[1] / 2];
      const step = KEY_MOVES[event.key];
      if (event.key === 'Enter') onTap(middle);
      if (!step) return;
      event.preventDefault();
      move(middle, [middle[0] + step[0], middle[1] + step[1]], step[2]);
    },
  };
}
