import { removeTemporaryDirectories } from "./services/temporary-directories";

afterAll(removeTemporaryDirectories);
