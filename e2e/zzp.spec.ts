import { test } from './support/fixtures';
import { signIn, button, tile } from './pages/entry';
import { searchBox } from './pages/sheet';
import { writeFileSync } from 'node:fs';
test('prof', async ({ page, school, student, browser }) => {
  test.setTimeout(200000);
  await signIn(page, school.teacher);
  await page.waitForTimeout(2000);
  const trace = async (name, work) => {
    await browser.startTracing(page, { categories: ['devtools.timeline', 'toplevel', 'blink.user_timing'] });
    await work();
    const ev = JSON.parse((await browser.stopTracing()).toString()).traceEvents;
    const marks = ev
      .filter((e) => e.name === 'EventDispatch' && ['keydown', 'pointerup'].includes(e.args.data.type))
      .sort((a, b) => a.ts - b.ts);
    const tid = marks[0].tid,
      pid = marks[0].pid;
    const m = ev.filter((e) => e.tid === tid && e.pid === pid && e.ph === 'X');
    const out = marks.map((k, i) => {
      const end = marks[i + 1]?.ts ?? Infinity;
      const inp =
        m.find(
          (e) =>
            e.name === 'EventDispatch' && ['input', 'click'].includes(e.args.data.type) && e.ts >= k.ts && e.ts < end,
        ) ?? k;
      if (i == 0) console.log([...new Set(m.map((e) => e.name))].join());
      const c = m.filter((e) => e.name === 'Layerize' && e.ts > inp.ts).sort((a, b) => a.ts - b.ts)[0] ?? k;
      const sum = (n, to) =>
        (
          m.filter((e) => n.includes(e.name) && e.ts >= k.ts && e.ts < to).reduce((s, e) => s + (e.tdur ?? 0), 0) / 1000
        ).toFixed(1);
      return `paint ${((c.tts + (c.tdur ?? 0) - k.tts) / 1000).toFixed(1)} input ${(inp.tdur / 1000).toFixed(1)} js ${sum(['FunctionCall', 'RunMicrotasks'], c.ts)} layout ${sum(['Layout', 'UpdateLayoutTree'], c.ts)} draw ${sum(['Paint', 'PrePaint', 'Layerize'], c.ts)} | all ${sum(['ThreadControllerImpl::RunTask'], end)}`;
    });
    console.log(name + '\n' + out.join('\n'));
  };
  await page.goto('/');
  await tile(page, 'Giulia').waitFor();
  await trace('index', async () => {
    await page.keyboard.press('Shift');
    await page.waitForTimeout(5000);
  });
  const tap = async (l) => {
    const b = await l.boundingBox();
    await page.touchscreen.tap(b.x + 20, b.y + 20);
    await page.waitForTimeout(1200);
  };
  await trace('open', async () => {
    await tap(tile(page, 'Giulia'));
    await tap(button(page, 'Record a sheet'));
    await tap(button(page, 'Add a wrong question'));
  });
  await trace('keys', async () => {
    await page.keyboard.type('il segnale raff peric', { delay: 400 });
  });
  await searchBox(page).clear();
  const cdp = await page.context().newCDPSession(page);
  await cdp.send('Profiler.enable');
  await cdp.send('Profiler.setSamplingInterval', { interval: 200 });
  await cdp.send('Profiler.start');
  await page.keyboard.type('il segnale raffigurato vieta il sorpasso ai veicoli', { delay: 150 });
  const { profile } = await cdp.send('Profiler.stop');
  const self = new Map();
  for (const n of profile.nodes) {
    const k = `${n.callFrame.functionName} ${n.callFrame.url.split('/').pop().slice(0, 10)}:${n.callFrame.lineNumber}:${n.callFrame.columnNumber}`;
    self.set(k, (self.get(k) ?? 0) + n.hitCount);
  }
  console.log(
    [...self]
      .sort((a, b) => b[1] - a[1])
      .slice(0, 25)
      .map((x) => x[1] + ' ' + x[0])
      .join('\n'),
  );
});
