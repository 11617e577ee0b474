"""The network that reads each pocket beside the pack's other pockets, in both photos.

Full pockets are near copies of each other, whereas every emptied pocket is crushed differently.
A pocket is not compared with its own counterpart: that teaches the network to guess "unchanged",
which hides a second emptied pocket.
"""

import torch
from torch import Tensor, nn

from training.learning.classifier_network import COLOUR_SIZE, FEATURE_SIZE

RELATION_SIZE = 64
MASKED_SCORE = -1e4


def compare_colours(subjects: Tensor, peers: Tensor) -> Tensor:
    """Return the colour difference of every subject and peer, compressed to between -3 and 9."""
    difference = (subjects.unsqueeze(3) - peers.unsqueeze(2)).abs()
    return 12 * difference / (difference + 0.12) - 3


class PeerAttention(nn.Module):
    """Gathers evidence for each subject from the peers at all other pocket indices."""

    def __init__(self) -> None:
        super().__init__()
        self.subject = nn.Linear(FEATURE_SIZE, RELATION_SIZE)
        self.peer = nn.Linear(FEATURE_SIZE, RELATION_SIZE, bias=False)
        self.key = nn.Linear(FEATURE_SIZE, RELATION_SIZE, bias=False)
        self.difference = nn.Linear(RELATION_SIZE, RELATION_SIZE, bias=False)
        self.colour = nn.Linear(COLOUR_SIZE, RELATION_SIZE, bias=False)
        nn.init.normal_(self.colour.weight, std=0.15)
        self.score = nn.Linear(RELATION_SIZE, 1, bias=False)
        self.output = nn.Linear(RELATION_SIZE, FEATURE_SIZE)

    def forward(self, subjects: Tensor, peers: Tensor, colour_differences: Tensor) -> Tensor:
        is_same_index = torch.eye(subjects.shape[2]).unsqueeze(-1)
        subjects, peers = subjects.unsqueeze(3), peers.unsqueeze(2)
        difference = self.difference((self.key(subjects) - self.key(peers)).abs())
        difference = difference + self.colour(colour_differences)
        relations = (self.subject(subjects) + self.peer(peers) + difference).relu()
        attention = (self.score(relations) + is_same_index * MASKED_SCORE).softmax(dim=3)
        return self.output((attention * relations).sum(dim=3))


class ComparisonLayer(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        self.normalise = nn.LayerNorm(FEATURE_SIZE)
        self.same_photo = PeerAttention()
        self.other_photo = PeerAttention()

    def forward(self, features: Tensor, colours: Tensor) -> Tensor:
        inputs = self.normalise(features)
        return (
            features
            + self.same_photo(inputs, inputs, compare_colours(colours, colours))
            + self.other_photo(inputs, inputs.flip(1), compare_colours(colours, colours.flip(1)))
        )


class ComparatorNetwork(nn.Module):
    """Maps embeddings of shape (batch, 2 photos, pockets, size) to logits of being full.

    It is symmetric in the photos and is not told the expected count.
    """

    def __init__(self) -> None:
        super().__init__()
        self.layers = nn.ModuleList([ComparisonLayer(), ComparisonLayer()])
        self.classify = nn.Linear(FEATURE_SIZE, 1)

    def forward(self, embeddings: Tensor) -> Tensor:
        features, colours = embeddings.split([FEATURE_SIZE, COLOUR_SIZE], dim=-1)
        for layer in self.layers:
            features = layer(features, colours)
        return self.classify(features).squeeze(-1)
