import {describeArticles} from '../support/describeArticles';
import {openDataPack} from '../support/testData';

describeArticles(openDataPack());
