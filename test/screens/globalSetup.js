const { execFileSync } = require('node:child_process');

module.exports = () => {
  execFileSync(process.execPath, ['--import', 'tsx', `${__dirname}/recordSample.ts`], {
    stdio: 'inherit',
  });
  execFileSync('npx', ['tailwindcss', '--input', 'global.css', '--output', '../.local/phone.css'], {
    cwd: `${__dirname}/../../client`,
    env: { ...process.env, NATIVEWIND_OS: 'native' },
    stdio: 'pipe',
  });
};
