id: 694
scientific_name: Sherardia arvensis
author: L.
synonyms: []
common_names:
  de: Ackerröte
  de_ch: Ackerröte
  en: Field Madder
levels: [SILVER]
height_cm: [5, 30]
flowering_months: [5, 10]
red_list:
  ch: LC
  de: V
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Blüten lila, vierzipflig, in Köpfchen mit sternförmiger Hülle
    en: Flowers lilac, four-lobed, in small heads with a starry ruff
  - organ: leaf
    de: Blätter zu vier bis sechs quirlig, spitz, rau
    en: Leaves in whorls of four to six, pointed, rough
morphology:
  de: >-
    Das einjährige Kraut liegt mit vielen vierkantigen, rauhaarigen Ästen dem Boden auf. Seine
    lanzettlichen Blätter sind etwa 1 cm lang. An den Triebenden umgeben acht bis zehn am Grund
    verwachsene Hüllblätter wenige, 3 mm breite Trichterblüten mit schlanker Röhre. Die Frucht
    wird von bleibenden Kelchzähnen gekrönt.
  en: >-
    This annual lies on the ground with many square, roughly hairy branches. Its lanceolate leaves
    are about 1 cm long. At the shoot tips, eight to ten bracts joined at the base surround a
    few slender-tubed, funnel-shaped flowers 3 mm wide. The fruit is crowned by persistent calyx
    teeth.
facts:
  de: >-
    Sie kam mit dem Getreidebau aus dem Mittelmeerraum und weicht heute von Kalkäckern zunehmend
    in lückige Zierrasen aus. Der deutsche Name meint die rötliche Wurzel, der wissenschaftliche
    ehrt den englischen Botaniker William Sherard.
  en: >-
    It came from the Mediterranean with cereal farming and is now increasingly moving from limy
    fields into patchy lawns. Madder refers to the reddish root; the genus name honours the English
    botanist William Sherard.
traits:
  plant_group: [herb]
  growth_form: [creeping, ascending]
  life_span: [annual]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [purple, pink]
  flower_shape: [funnel]
  flower_shade: [pale]
  petal_count: [four]
  flower_size: [under_5_mm]
  inflorescence: [head]
  inflorescence_outline: [ball]
  inflorescence_size: [under_3_cm]
  flower_symmetry: [radial]
  flower_count: [6_to_20]
  flower_orientation: [upright]
  petal_fusion: [fused]
  petal_tip: [pointed]
  flower_markings: [plain]
  spur: [none]
  calyx: [free]
  stamen_count: [four]
  style_count: [two]
  ovary_position: [inferior]
  flower_sex: [bisexual]
  leaf_arrangement: [whorled]
  leaf_shape: [lanceolate]
  leaf_division: [simple]
  foliage_type: [tiny]
  leaf_margin: [entire]
  leaf_length: [under_2_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [sessile]
  leaf_venation: [midrib_only]
  leaf_hairs: [rough]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [leaf_like]
  stem_section: [square]
  stem_hairs: [bristly]
  stem_branching: [from_base]
  stem_leafiness: [leafy]
  fruit_type: [split_fruit]
  fruit_shape: [egg]
  fruit_appendage: [none]
  habitat: [arable, ruderal]
  altitude: [colline, montane]
  soil_moisture: [dry, fresh]
  soil_reaction: [calcareous, neutral]
  light: [sun]
