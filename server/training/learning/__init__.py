"""Network definitions and the training loop. Needs the optional `training` package group."""
