packages:
  - apps/*
  - services/*
  - packages/*
  - e2e
  - bench

# A script run on a fresh clone installs first.
verifyDepsBeforeRun: install
updateNotifier: false
# After an `npm install`, pnpm replaces that node_modules without asking.
confirmModulesPurge: false

# No dependency may run an install script: Prisma's would download an engine that we never use.
ignoredBuiltDependencies:
  - '@nestjs/core'
  - '@prisma/engines'
  - '@scarf/scarf'
  - esbuild
  - prisma
  - unrs-resolver
