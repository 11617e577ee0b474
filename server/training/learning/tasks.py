"""Each task groups the networks that train together; `forward` returns their loss on a batch."""

import torch
from torch import Tensor, nn
from torch.nn.functional import binary_cross_entropy_with_logits, cross_entropy

from homeround.verifications.vision.network_inputs import (
    CENTRE_CHANNEL,
    LOG_SIZE_CHANNELS,
    OFFSET_CHANNELS,
    SHEET_CHANNEL,
    CropClass,
)
from training.learning.classifier_network import ClassifierNetwork
from training.learning.comparator_network import ComparatorNetwork
from training.learning.detector_network import DetectorNetwork
from training.rendering.random_scenes import CLOSE_UP_POCKET_COUNT

SHEET_WEIGHT = 2
SEGMENTATION_WEIGHT = 16
DESCRIPTOR_WEIGHT = 0.8
NEUTRAL_SIMILARITY = 0.5
LOGITS_PER_SIMILARITY = 12


class DetectorTask(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        self.detector = DetectorNetwork()

    def forward(self, images: Tensor, target: Tensor) -> Tensor:
        prediction, score = self.detector(images), target[:, CENTRE_CHANNEL]
        score_loss = binary_cross_entropy_with_logits(
            prediction[:, CENTRE_CHANNEL], score, reduction="sum"
        )
        error = (prediction - target).abs()
        offset_error = 2 * error[:, OFFSET_CHANNELS] / target[:, LOG_SIZE_CHANNELS].exp()
        box_error = (offset_error + error[:, LOG_SIZE_CHANNELS]).sum(dim=1)
        pocket_loss = (score_loss + (box_error * score).sum()) / score.sum().clamp(min=1)
        sheet_loss = binary_cross_entropy_with_logits(
            prediction[:, SHEET_CHANNEL], target[:, SHEET_CHANNEL]
        )
        return pocket_loss + SHEET_WEIGHT * sheet_loss


def compute_descriptor_loss(descriptors: Tensor, is_empty: Tensor) -> Tensor:
    """An empty pocket must resemble itself in the other photo, and not its empty neighbours."""
    similarities = descriptors[:, 0] @ descriptors[:, 1].transpose(1, 2)
    is_same = torch.eye(CLOSE_UP_POCKET_COUNT).expand_as(similarities)
    class_weights = 1 + (CLOSE_UP_POCKET_COUNT - 2) * is_same
    weights = (is_empty[:, 0].unsqueeze(2) & is_empty[:, 1].unsqueeze(1)) * class_weights
    logits = (similarities - NEUTRAL_SIMILARITY) * LOGITS_PER_SIMILARITY
    total_loss = binary_cross_entropy_with_logits(logits, is_same, weights, reduction="sum")
    return total_loss / weights.sum().clamp(min=1)


class ClassifierTask(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        self.classifier = ClassifierNetwork()
        self.comparator = ComparatorNetwork()

    def forward(self, crops: Tensor, labels: Tensor, masks: Tensor) -> Tensor:
        class_logits, embeddings, descriptors, mask_logits = self.classifier(crops)
        pocket_count = len(masks)
        embeddings, descriptors, pair_labels = (
            values[:pocket_count].unflatten(0, (-1, 2, CLOSE_UP_POCKET_COUNT))
            for values in (embeddings, descriptors, labels)
        )
        is_full = pair_labels == CropClass.FULL
        segmentation_loss = binary_cross_entropy_with_logits(mask_logits[:pocket_count], masks)
        return (
            cross_entropy(class_logits, labels)
            + binary_cross_entropy_with_logits(self.comparator(embeddings), is_full.float())
            + SEGMENTATION_WEIGHT * segmentation_loss
            + DESCRIPTOR_WEIGHT * compute_descriptor_loss(descriptors, ~is_full)
        )
