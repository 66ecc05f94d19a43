import { after, MINUTE, overlaps, type Span } from '../core';

export function getDurationMs({ startAt, endAt }: Span): number {
  return endAt.getTime() - startAt.getTime();
}

/** Extends `span` by `gapMinutes` at both ends. */
export function padSpan({ startAt, endAt }: Span, gapMinutes: number): Span {
  return {
    startAt: after(startAt, -gapMinutes * MINUTE),
    endAt: after(endAt, gapMinutes * MINUTE),
  };
}

/** In order, with spans that touch or overlap made one. */
export function joinSpans(spans: Span[]): Span[] {
  const joined: Span[] = [];
  for (const span of [...spans].sort((a, b) => a.startAt.getTime() - b.startAt.getTime())) {
    const last = joined.at(-1);
    if (!last || last.endAt < span.startAt) joined.push({ ...span });
    else if (last.endAt < span.endAt) last.endAt = span.endAt;
  }
  return joined;
}

export function cutSpans(spans: Span[], cuts: Span[]): Span[] {
  const around = (span: Span, cut: Span): Span[] =>
    overlaps(span, cut)
      ? [
          { startAt: span.startAt, endAt: cut.startAt },
          { startAt: cut.endAt, endAt: span.endAt },
        ].filter(({ startAt, endAt }) => startAt < endAt)
      : [span];
  return cuts.reduce((left, cut) => left.flatMap((span) => around(span, cut)), spans);
}
