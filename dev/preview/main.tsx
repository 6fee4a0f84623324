import { DAY_MS } from '@nextbell/contract';
import { useState, type ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import { URL_PREFIX } from '@/device/timeline';
import { getScene, setScene } from '../browser/scene';
import logins from '../logins.json';
import { sceneGroups, type Scene } from './scenes';
import { SystemSurfaces } from './SystemSurfaces';

const FRAME_SIZES = {
  Phone: { width: 390, height: 844 },
  'Small phone': { width: 320, height: 568 },
  Tablet: { width: 1180, height: 820 },
};

function Preview(): ReactNode {
  const [frameSize, setFrameSize] = useState(FRAME_SIZES.Phone);
  const [launch, setLaunch] = useState({ count: 0, path: '' });

  function launchApp(path: string): void {
    setLaunch(({ count }) => ({ count: count + 1, path }));
  }

  async function playScene({ prepare, params, makesCacheStale }: Scene): Promise<void> {
    await prepare?.();
    if (makesCacheStale)
      setScene('clockOffsetMs', String(Number(getScene('clockOffsetMs')) + DAY_MS));
    launchApp(`?${new URLSearchParams(params).toString()}`);
  }

  return (
    <main>
      <iframe key={launch.count} title="Nextbell" src={`/${launch.path}`} {...frameSize} />
      <SystemSurfaces onOpenUrl={url => launchApp(url.slice(URL_PREFIX.length))} />
      <aside>
        <h1>Nextbell preview</h1>
        {Object.entries(FRAME_SIZES).map(([label, size]) => (
          <button key={label} aria-pressed={size === frameSize} onClick={() => setFrameSize(size)}>
            {label}
          </button>
        ))}
        <h2>Test logins</h2>
        {logins.map(({ studentId, password, about }) => (
          <p key={studentId} className="login">
            <code>{studentId}</code>
            <code>{password}</code>
            <br />
            {about}
          </p>
        ))}
        {Object.entries(sceneGroups).map(([title, scenes]) => (
          <section key={title}>
            <h2>{title}</h2>
            {scenes.map(scene => (
              <button key={scene.label} onClick={() => void playScene(scene)}>
                {scene.label}
              </button>
            ))}
          </section>
        ))}
      </aside>
    </main>
  );
}

createRoot(document.body.appendChild(document.createElement('div'))).render(<Preview />);
