"""A case as its owner and the accepting firm see it, assembled from all subjects."""
