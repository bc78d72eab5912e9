export {ensureSamplePack as default} from '../../dev/sample/ensureSamplePack';
