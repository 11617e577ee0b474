"""The network that reads the crop of one pocket."""

import torch
from torch import Tensor, nn
from torch.nn.functional import normalize

from homeround.verifications.vision.network_inputs import CROP_SIZE, CropClass
from training.learning.layers import DownsamplingStage, build_convolution, standardise_images

# An embedding is the learned features followed by the measured colour.
FEATURE_SIZE = 96
COLOUR_SIZE = 3
EMBEDDING_SIZE = FEATURE_SIZE + COLOUR_SIZE
CENTRE = slice(CROP_SIZE * 5 // 16, CROP_SIZE * 11 // 16)
# A five-pixel box blur. On a CPU it is several times faster than `avg_pool2d`.
BLUR_MATRIX = normalize(torch.ones(CROP_SIZE, CROP_SIZE).triu(-2).tril(2), p=1)


def extract_detail(images: Tensor) -> Tensor:
    """Return local contrast, compressed so that a faint dent in white plastic stands out."""
    red, green, blue = images.split(1, dim=1)
    log_luminance = ((red + green + blue) / 3 + 0.05).log()
    detail = log_luminance - BLUR_MATRIX @ log_luminance @ BLUR_MATRIX.T
    return 4 * detail / (detail.abs() + 0.05)


def measure_colours(images: Tensor) -> Tensor:
    """Return the log brightness and two log chroma values of each crop's centre.

    Learned features discard colour, since a pill can have any. Within one pack it is evidence.
    """
    red, green, blue = (images[:, :, CENTRE, CENTRE] + 0.04).log().mean(dim=(2, 3)).unbind(dim=1)
    return torch.stack([green, red - green, blue - green], dim=1)


class ClassifierNetwork(nn.Module):
    """Returns class logits, an embedding for the comparator and a descriptor of dents and tears.

    In training it also segments pills, tears and dents, an auxiliary task with dense labels.
    """

    def __init__(self) -> None:
        super().__init__()
        self.encode_4 = nn.Sequential(
            build_convolution(4, 16, stride=2), DownsamplingStage(16, 48, depth=2)
        )
        self.encode_8 = DownsamplingStage(48, 80, depth=2)
        self.encode_16 = DownsamplingStage(80, 128, depth=2)
        self.embed = nn.Sequential(nn.Linear(256, FEATURE_SIZE), nn.BatchNorm1d(FEATURE_SIZE))
        self.classify = nn.Linear(FEATURE_SIZE, len(CropClass))
        self.describe = nn.Sequential(nn.Conv2d(128, 16, 1), nn.Flatten())
        self.segment_4 = nn.Conv2d(48, 3, 1)
        self.segment_8 = nn.Sequential(nn.Conv2d(80, 12, 1), nn.PixelShuffle(2))

    def forward(self, images: Tensor) -> tuple[Tensor, ...]:
        inputs = torch.cat([standardise_images(images), extract_detail(images)], dim=1)
        stride_4 = self.encode_4(inputs.contiguous(memory_format=torch.channels_last))
        stride_8 = self.encode_8(stride_4)
        stride_16 = self.encode_16(stride_8)
        pooled = torch.cat([stride_16.mean(dim=(2, 3)), stride_16.amax(dim=(2, 3))], dim=1)
        features = self.embed(pooled)
        embeddings = torch.cat([features, measure_colours(images)], dim=1)
        outputs = (self.classify(features), embeddings, normalize(self.describe(stride_16)))
        if not self.training:
            return outputs
        return *outputs, self.segment_4(stride_4) + self.segment_8(stride_8)
