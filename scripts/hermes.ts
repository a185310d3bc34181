import { transformAsync } from '@babel/core';
import { build, type BuildOptions } from 'esbuild';

/** One script, without the classes, block scoping and async arrows that the command-line Hermes lacks. */
export async function bundleForHermes(options: BuildOptions): Promise<string> {
  const supported = { 'async-await': false, 'async-generator': false, 'for-await': false };
  const { outputFiles } = await build({ ...options, bundle: true, target: 'es2020', supported, write: false });
  const plugins = ['@babel/plugin-transform-classes', '@babel/plugin-transform-block-scoping'];
  const lowered = await transformAsync(outputFiles[0]?.text ?? '', { configFile: false, compact: true, plugins });
  return lowered?.code ?? '';
}
