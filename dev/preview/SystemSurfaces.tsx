import { isInInterval } from '@nextbell/contract';
import { useEffect, useState, type ReactNode } from 'react';
import {
  findEntry,
  formatCountdownClock,
  WIDGET_KINDS,
  type AppTimeline,
  type WidgetEntry,
  type WidgetKind,
} from '@/device/timeline';
import { getScene } from '../browser/scene';
import { loadTimeline } from '../browser/timelineStorage';

const POLL_INTERVAL_MS = 500;

function readSystemState(): { timeline: AppTimeline | null; now: number } {
  return { timeline: loadTimeline(), now: Date.now() + Number(getScene('clockOffsetMs')) };
}

function WidgetContent({ kind, entry }: { kind: WidgetKind; entry: WidgetEntry }): ReactNode {
  const isList = (kind === 'today' || kind === 'tasks') && entry.rows.length > 0;
  if (!isList) {
    return (
      <>
        <span className="heading">{entry.heading}</span>
        <span className="value">{entry.value}</span>
        <b>{entry.title}</b>
        <small>{entry.detail}</small>
      </>
    );
  }
  return (
    <>
      <span className="heading">
        {entry.heading}
        <small>{entry.value}</small>
      </span>
      {entry.rows.slice(0, 3).map(({ title, detail, value, lightColor, darkColor }, index) => (
        <span key={index} className="row">
          <i style={{ background: `light-dark(${lightColor}, ${darkColor})` }} />
          <span className="lines">
            <b>{title}</b>
            <small>{detail}</small>
          </span>
          <small>{value}</small>
        </span>
      ))}
    </>
  );
}

/** Draws the published timeline as a phone would: from storage and the clock, without the app. */
export function SystemSurfaces({ onOpenUrl }: { onOpenUrl: (url: string) => void }): ReactNode {
  const [{ timeline, now }, setSystemState] = useState(readSystemState);
  useEffect(() => {
    const timer = setInterval(() => setSystemState(readSystemState()), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  const countdowns = timeline?.countdowns.filter(countdown => isInInterval(now, countdown)) ?? [];
  return (
    <section className="surfaces" aria-label="Widgets and countdowns">
      <h2>Widgets</h2>
      {!timeline && <p>The widgets are empty until a student signs in.</p>}
      {WIDGET_KINDS.map(kind => {
        const entry = timeline && findEntry(timeline[kind], now);
        return (
          entry && (
            <button key={kind} className={`widget ${kind}`} onClick={() => onOpenUrl(entry.url)}>
              <WidgetContent kind={kind} entry={entry} />
            </button>
          )
        );
      })}
      {countdowns.length > 0 && <h2>Lock screen</h2>}
      {countdowns.map(countdown => (
        <button
          key={countdown.id}
          className="widget countdown"
          onClick={() => onOpenUrl(countdown.url)}
        >
          <span className="lines">
            <span className="heading">{countdown.heading}</span>
            <b>{countdown.title}</b>
            <small>{countdown.detail}</small>
          </span>
          <span className="value">{formatCountdownClock(countdown, now)}</span>
        </button>
      ))}
      {timeline && <h2>Quick actions</h2>}
      <p>
        {timeline?.quickActions.map(({ title, url }) => (
          <button key={url} onClick={() => onOpenUrl(url)}>
            {title}
          </button>
        ))}
      </p>
    </section>
  );
}
