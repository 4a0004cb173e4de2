id: 307
scientific_name: Galium mollugo aggr.
author: null
synonyms: []
common_names:
  de: Wiesen-Labkraut
  de_ch: Wiesen-Labkraut
  en: Hedge Bedstraw
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [30, 100]
flowering_months: [5, 9]
red_list:
  ch: LC
  de: D
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: stem
    de: Stängel vierkantig, glatt, nicht haftend
    en: Stem square, smooth, not clinging
  - organ: flower
    de: Blüten weiß, in reicher Rispe, Zipfel grannig bespitzt
    en: Flowers white, in a large panicle, lobes with awn-like tips
  - organ: leaf
    de: Blätter meist zu acht, länglich, stachelspitzig
    en: Leaves usually in eights, oblong, bristle-tipped
morphology:
  de: >-
    Die aufsteigenden oder sich anlehnenden Stängel sind reich verzweigt und meist kahl. Ihre
    derben, einnervigen Blätter sind 1–3 cm lang, 2–7 mm breit und beidseits grün. Hunderte 2–5
    mm breiter Kreuzblütchen bilden eine längliche, lockere Rispe. Die kleinen Früchte sind kahl
    und höchstens etwas runzelig.
  en: >-
    The ascending or leaning stems are much branched and usually hairless. Their firm, one-veined
    leaves are 1–3 cm long, 2–7 mm wide and green on both sides. Hundreds of tiny cross-shaped
    flowers, 2–5 mm across, form a long, loose panicle. The small fruits are hairless and at most
    slightly wrinkled.
facts:
  de: >-
    Zur Sammelart gehören das in Fettwiesen allgegenwärtige Galium album und das seltenere, kleinblütige
    G. mollugo im engen Sinn. Mit dem gelben Echten Labkraut entstehen cremefarbene Bastarde.
    Taubenschwänzchen legen hier ihre Eier ab.
  en: >-
    The aggregate includes Galium album, ubiquitous in fertile meadows, and the scarcer, small-flowered
    G. mollugo in the strict sense. It forms cream-coloured hybrids with the yellow Lady's Bedstraw.
    Hummingbird hawkmoths lay their eggs on it.
traits:
  plant_group: [herb]
  growth_form: [ascending, upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [below_ground]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white]
  flower_shape: [cross]
  petal_count: [four]
  flower_size: [under_5_mm]
  inflorescence: [panicle]
  inflorescence_outline: [spray]
  inflorescence_size: [over_10_cm]
  flower_symmetry: [radial]
  flower_count: [over_20]
  flower_orientation: [upright]
  petal_fusion: [fused]
  petal_tip: [pointed]
  flower_markings: [plain]
  spur: [none]
  calyx: [absent]
  stamen_count: [four]
  style_count: [two]
  ovary_position: [inferior]
  flower_sex: [bisexual]
  leaf_arrangement: [whorled]
  leaf_shape: [lanceolate, obovate]
  leaf_division: [simple]
  foliage_type: [tiny, willow_like]
  leaf_margin: [entire]
  leaf_length: [under_2_cm, 2_to_5_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [sessile]
  leaf_venation: [midrib_only]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [leaf_like]
  stem_section: [square]
  stem_hairs: [hairless]
  stem_branching: [from_base, above]
  stem_leafiness: [leafy]
  fruit_type: [split_fruit]
  fruit_shape: [round]
  fruit_appendage: [none]
  habitat: [meadow, forest_edge]
  altitude: [colline, montane, subalpine]
  soil_moisture: [fresh]
  soil_reaction: [neutral]
  light: [sun, half_shade]
