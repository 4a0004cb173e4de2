import { runSteps } from './steps';

function* countForever() {
  for (;;) yield 0.5;
}

it('lets a timer run during the steps, and stops once aborted', async () => {
  const controller = new AbortController();
  const abortLater = () => setTimeout(() => controller.abort());
  expect(await runSteps(countForever(), controller.signal, abortLater)).toBeNull();
});
