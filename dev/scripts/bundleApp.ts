import {buildBytecode, PLATFORMS} from './buildBytecode';

for (const platform of PLATFORMS) {
  console.log(`Hermes bytecode for ${platform}: ${buildBytecode(platform).toFixed(2)} MB`);
}
