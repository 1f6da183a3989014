import { defineConfig } from '@playwright/test';
import baseConfig from '../playwright.config';

export default defineConfig(baseConfig, { testDir: '.', testMatch: 'readme.ts', workers: 1 });
