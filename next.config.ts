import type { NextConfig } from 'next';

const config: NextConfig = {
  output: 'standalone',
  outputFileTracingRoot: __dirname,
  // Next's image optimizer is unused, and its binaries would tie the package to one platform.
  outputFileTracingExcludes: { '*': ['node_modules/{sharp,@img}/**'] },
  // `npm run typecheck` does this, so that a start need not wait for it.
  typescript: { ignoreBuildErrors: true },
};

export default config;
