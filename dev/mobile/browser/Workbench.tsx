import type { ReactElement } from 'react';

/** For a wide window. The app gets a page of its own, so that its sheets and its size stay inside the frame. */
export function Workbench({ standInUrl }: { standInUrl: string }): ReactElement {
  return (
    <main className="box-border flex h-screen flex-1 items-center justify-center gap-10 bg-border p-4">
      <div
        className="box-border h-full max-h-[864px] shrink-0 overflow-hidden border-[10px] border-solid border-ink bg-ink shadow-2xl"
        style={{ borderRadius: 38 }}
      >
        <iframe
          title="Noriba"
          src={window.location.href}
          allow="web-share; clipboard-write"
          className="block h-full w-[390px] border-0 bg-white"
        />
      </div>
      <iframe
        title="Control room"
        src={`${standInUrl}/control`}
        className="h-full max-h-[864px] w-[480px] min-w-0 rounded-panel border-0 bg-white shadow-xl"
      />
    </main>
  );
}
