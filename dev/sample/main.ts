import {ensureSamplePack} from './ensureSamplePack';

ensureSamplePack().then(packDirectory => console.log(packDirectory));
