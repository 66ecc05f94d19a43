const { execFileSync } = require('node:child_process');

module.exports = () => {
  execFileSync(process.execPath, ['--import', 'tsx', `${__dirname}/recordSample.ts`], {
    stdio: 'inherit',
  });
};
