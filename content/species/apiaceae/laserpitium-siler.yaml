id: 406
scientific_name: Laserpitium siler
author: L.
synonyms: [Siler montanum]
common_names:
  de: Berg-Laserkraut
  de_ch: Berg-Laserkraut
  en: Sermountain
levels: [L2, L3]
height_cm: [40, 130]
flowering_months: [6, 8]
red_list:
  ch: LC
  de: '3'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Teilblätter lanzettlich, ganzrandig, blaugrün, hell berandet
    en: Leaflets lanceolate, entire, blue-green, pale-edged
  - organ: fruit
    de: Früchte länglich, schmal geflügelt, streng würzig
    en: Fruits oblong, narrowly winged, pungently aromatic
morphology:
  de: >-
    Die kahle, bläulich grüne Staude wächst aus einem dicken Stock mit grobem Faserschopf. Ihre
    sehr großen Grundblätter sind drei- bis vierfach gefiedert, die ledrigen Teilblätter lanzettlich,
    völlig ganzrandig und von einem hellen Knorpelrand gesäumt. Der runde Stängel trägt breite
    Dolden mit 20 bis 40 Strahlen und häutig berandeten Hüll- und Hüllchenblättern.
  en: >-
    This hairless, bluish-green perennial grows from a thick stock with a coarse tuft of fibres.
    Its very large basal leaves are three to four times pinnate, the leathery leaflets lanceolate,
    quite entire and bordered by a pale, horny edge. The round stem carries broad umbels of 20
    to 40 rays with membranous-edged bracts and bracteoles.
facts:
  de: >-
    An heißen Kalkfelshängen und in lichten Föhrenwäldern der Alpen und des Juras bildet es weithin
    sichtbare Bestände. Ganzrandige, flächige Teilblätter sind bei Doldenblütlern selten und machen
    es auch ohne Blüten kenntlich.
  en: >-
    On hot limestone slopes and in open pine woods of the Alps and Jura it forms stands visible
    from afar. Flat, untoothed leaflets are rare among umbellifers and identify it even without
    flowers.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [taproot]
  runners: [none]
  scent: [aromatic]
  milky_sap: [none]
  armature: [none]
  flower_color: [white]
  flower_shape: [star]
  petal_count: [five]
  flower_size: [under_5_mm]
  inflorescence: [compound_umbel]
  inflorescence_outline: [plate]
  inflorescence_size: [over_10_cm]
  flower_symmetry: [radial]
  flower_count: [over_20]
  flower_orientation: [upright]
  petal_fusion: [free]
  petal_tip: [notched]
  flower_markings: [plain]
  spur: [none]
  calyx: [absent]
  stamen_count: [five]
  style_count: [two]
  ovary_position: [inferior]
  flower_sex: [bisexual]
  umbel_ray_count: [over_15]
  umbel_bracts: [several]
  umbel_bracteoles: [several]
  leaf_arrangement: [alternate, basal]
  leaf_shape: [lanceolate]
  leaf_division: [multiply_divided]
  foliage_type: [celery_like]
  leaf_margin: [entire]
  leaf_length: [over_15_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [stalked, sheathing]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [blue_green]
  leaf_underside: [blue_green]
  leaf_texture: [leathery]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [hairless]
  stem_branching: [above]
  stem_leafiness: [few_leaves]
  stem_interior: [solid]
  stem_spots: [absent]
  fruit_type: [split_fruit]
  fruit_shape: [elongated]
  fruit_appendage: [wing]
  habitat: [rock, dry_grassland, forest_edge]
  altitude: [montane, subalpine]
  soil_moisture: [dry]
  soil_reaction: [calcareous]
  light: [sun]
