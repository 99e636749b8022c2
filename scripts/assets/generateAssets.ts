import { generateAppImages } from './generateAppImages';
import { generateGifs } from './generateGifs';
import { generateSounds } from './generateSounds';

async function generateAssets(): Promise<void> {
  await generateAppImages();
  await generateGifs();
  generateSounds();
}

void generateAssets();
