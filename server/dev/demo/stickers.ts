import type {Context} from '../../src/context.ts';
import type {DemoData} from './demoData.ts';

export async function insertDemoStickers(_context: Context, _demoData: DemoData): Promise<void> {}
