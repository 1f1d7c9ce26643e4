import type english from '../en/stickers';
import type {Translation} from '../types';

export default {errors: {}} satisfies Translation<typeof english>;
